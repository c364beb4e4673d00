<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · MotoBoli</title>
    <style>{% include "checkout.css" %}</style>
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
