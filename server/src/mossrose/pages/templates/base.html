<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Mossrose</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header>Mossrose</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <p>Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
      <nav>
        <a href="privacy">Privacy policy</a>
        <a href="terms">Terms of use</a>
        <a href="delete-account">Delete your account</a>
      </nav>
    </footer>
  </body>
</html>
