{% extends "page.html" %}
{% set section = "hours" %}
{% block title %}{{ _("Approved hours") }}{% endblock %}
{% block subtitle %}{{ _("Time entries in weeks that every lead has approved.") }}{% endblock %}
{% block actions %}{{ ui.link_button("hours/export?" ~ context.request.url.query, "download", _("Export to Excel"), "primary") if totals }}{% endblock %}
{% block content %}
{% call fields.filters(none) %}
  {{ fields.select("project_id", _("Project"), projects|options, empty_label=_("All")) }}
  {{ fields.input("first_day", _("From"), period[0], type="date", min="2000-01-01", max="2100-01-01") }}
  {{ fields.input("last_day", _("To"), period[1], type="date", min="2000-01-01", max="2100-01-01") }}
{% endcall %}
{% if totals %}
<div>
  <p class="section-label">{{ _("%(first)s to %(last)s", first=period[0]|day, last=period[1]|day) }}</p>
  <p class="display">{{ totals|sum(attribute=2)|duration }}</p>
</div>
{% call ui.table(_("Approved hours"), [_("Project"), _("People"), _("Hours"), none]) %}
  {% for project_name, user_count, minutes in totals %}
  <tr>
    <td>{{ ui.item("briefcase", project_name|text) }}</td>
    <td data-label="{{ _('People') }}">{{ user_count|number }}</td>
    <td data-label="{{ _('Hours') }}"><strong>{{ minutes|duration }}</strong></td>
    <td class="bar"><progress value="{{ minutes }}" max="{{ totals[0][2] }}" aria-hidden="true"></progress></td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty("clock", _("No approved hours in this period"), _("Choose other dates. Leads approve timesheets in the app.")) }}
{% endif %}
{% endblock %}
