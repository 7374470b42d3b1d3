{% extends "page.html" %}
{% set section = "staff" %}
{% import "staff/macros.html" as staff with context %}
{% block breadcrumbs %}{{ ui.breadcrumbs([("staff", _("Staff"))]) }}{% endblock %}
{% block title %}{{ _("New account") }}{% endblock %}
{% block content %}
{% call fields.form("staff/new", "stack narrow") %}
  {{ staff.account_fields(departments) }}
  <fieldset>
    <legend class="section-label">{{ _("First sign-in") }}</legend>
    {{ fields.radio("first_sign_in", "invitation", _("Email an invitation"), _("They choose a password in the app with an emailed code."), is_default=true) }}
    {{ fields.radio("first_sign_in", "password", _("Show a temporary password"), _("You hand it over, and they replace it when they sign in.")) }}
  </fieldset>
  {{ fields.submit(_("Create account")) }}
{% endcall %}
{% endblock %}
