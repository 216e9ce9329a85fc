{% extends "base.html" %}
{% block title %}Your account is deleted{% endblock %}
{% block content %}
  <p class="card summary">Your data is being erased from our server. That usually takes minutes, and never more than 30 days.</p>
  <p>If you have Mossrose Plus, cancel it in your App Store or Google Play account.</p>
{% endblock %}
