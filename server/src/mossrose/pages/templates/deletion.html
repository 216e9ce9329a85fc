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
  <p>Accounts have no email address, so your recovery key shows which one is yours. A phone that still has the app keeps its own copy until you sign out there.</p>
  <form id="request" class="card" method="post" action="#request">
    <label for="recovery-key">Recovery key</label>
    <input id="recovery-key" name="recovery_key" type="text" value="{{ recovery_key | default('') }}" required autocomplete="off" autocapitalize="characters" spellcheck="false" />
    <label><input name="is_confirmed" type="checkbox" required /> I understand that this can’t be undone.</label>
    {% if error_message is defined %}<p class="error" role="alert">{{ error_message }}</p>{% endif %}
    <button>Delete for good</button>
  </form>
{% endblock %}
