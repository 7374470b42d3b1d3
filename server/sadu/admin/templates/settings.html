{% extends "page.html" %}
{% set section = "settings" %}
{% set organization = context.organization %}
{% block title %}{{ _("Settings") }}{% endblock %}
{% block content %}
{% call fields.form("settings", "stack wide narrow") %}
  {{ fields.input("name", _("Organization name"), organization.name, required=true, maxlength=200) }}
  <section class="stack">
    <h2>{{ _("Time and place") }}</h2>
    <div class="field-grid">
      {{ fields.select("time_zone", _("Time zone"), time_zones, organization.time_zone, _("Days and midnight follow it everywhere.")) }}
      {{ fields.select("week_start", _("Week starts on"), weekdays, organization.week_start, _("Submitted timesheets keep their dates.")) }}
      {{ fields.select("city", _("City"), cities, organization.city, _("Meetings warn of its prayer times.")) }}
    </div>
  </section>
  <section>
    <h2>{{ _("Sign-in security") }}</h2>
    {{ fields.checkbox("requires_one_time_code", _("Require a one-time code from everyone"), organization.requires_one_time_code, _("Each sign-in to the app also needs an emailed code. This console always asks for one.")) }}
  </section>
  {{ fields.submit(_("Save changes")) }}
{% endcall %}
{% endblock %}
