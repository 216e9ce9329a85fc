{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
  <p class="card summary">You can erase your account and everything in it at any time. This can’t be undone.</p>
  <h2>What goes, and when</h2>
  <p>Your entries, voice notes, photos, check-ins, buried items, reflections, stories and your heart on the map are erased from our server, usually within minutes and always within 30 days.</p>
  <p>This does not cancel Mossrose Plus. Cancel it in your App Store or Google Play account.</p>
  <h2>In the app</h2>
  <p>Open Settings and delete your account there. On another phone, sign in with your recovery key first.</p>
  <h2>Without the app</h2>
  <p>Send your request to <a href="mailto:{{ contact_email }}?subject=Delete%20my%20account">{{ contact_email }}</a>. Accounts have no email address, so you will need your recovery key to show which one is yours.</p>
{% endblock %}
