{% extends "standalone.html" %}
{% import "components/ui.html" as ui with context %}
{% import "components/fields.html" as fields with context %}
{% block title %}{{ _("Sadu admin") }}{% endblock %}
{% block subtitle %}{{ _("Sign in with your administrator account.") }}{% endblock %}
{% block content %}
{% call fields.form("sign-in", is_guarded=false) %}
  <input type="hidden" name="destination" value="{{ fields.submitted.get('destination', '/') }}">
  {{ fields.input("login_name", _("Username or email"), required=true, autofocus=true, autocomplete="username", autocapitalize="none", dir="ltr") }}
  {{ fields.input("password", _("Password"), type="password", required=true, autocomplete="current-password", dir="ltr") }}
  <button class="button primary">{{ _("Sign in") }}</button>
{% endcall %}
<p class="secondary">{{ _("No password, or forgot it? Use “Forgot password?” in the Sadu app.") }}</p>
{% endblock %}
