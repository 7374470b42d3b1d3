<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}" data-theme="{{ context.theme }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title required %}{% endblock %} | {{ _("Sadu") }}</title>
    <link rel="icon" href="/admin/static/logo.svg">
    <link rel="stylesheet" href="/admin/static/base.css">
    <link rel="stylesheet" href="/admin/static/layout.css">
    <link rel="stylesheet" href="/admin/static/controls.css">
    <link rel="stylesheet" href="/admin/static/components.css">
    <link rel="stylesheet" href="/admin/static/narrow.css">
    <script type="module" src="/admin/static/forms.js"></script>
    <script type="module" src="/admin/static/people-picker.js"></script>
  </head>
  <body>{% block body required %}{% endblock %}</body>
</html>
