{% extends "standalone.html" %}
{% import "components/ui.html" as ui with context %}
{% import "components/fields.html" as fields with context %}
{% block title %}{{ _("Enter the code") }}{% endblock %}
{% block subtitle %}{{ _("We emailed six digits to %(email)s.", email=masked_email|text) }}{% endblock %}
{% block content %}
{% call fields.form("sign-in/code", is_guarded=false) %}
  <input type="hidden" name="destination" value="{{ context.form.get('destination', '/') }}">
  <input type="hidden" name="challenge_id" value="{{ challenge_id }}">
  <input type="hidden" name="masked_email" value="{{ masked_email }}">
  {{ fields.input("code", _("One-time code"), required=true, autofocus=true, inputmode="numeric", autocomplete="one-time-code", maxlength=6, dir="ltr") }}
  <button class="button primary">{{ _("Verify") }}</button>
  <button class="button" formaction="/admin/sign-in/resend" formnovalidate>{{ _("Send a new code") }}</button>
  <a class="button quiet" href="/admin/sign-in">{{ _("Back to sign-in") }}</a>
{% endcall %}
{% endblock %}
