{% extends "page.html" %}
{% set section = "staff" %}
{% block breadcrumbs %}{{ ui.breadcrumbs([("staff", _("Staff"))]) }}{% endblock %}
{% set max_shown_rows = 100 %}
{% set counts = plan.count_outcomes() %}
{% set changed_rows = plan.rows|rejectattr("outcome", "eq", "unchanged")|list %}
{% block title %}{{ _("Import preview") }}{% endblock %}
{% block actions %}{{ ui.link_button("staff/import", "upload", _("Choose another file")) }}{% endblock %}
{% block content %}
<div class="figures">
  {% for label, count in [(_("New"), counts["create"]), (_("Updated"), counts["update"]), (_("Unchanged"), counts["unchanged"]), (_("Errors"), plan.errors|length)] %}
  <div class="panel"><span class="section-label">{{ label }}</span><span class="display">{{ count|number }}</span></div>
  {% endfor %}
</div>
{% if staff_file.ignored_headers %}<p>{{ _("Ignored columns: %(names)s", names=ui.names(staff_file.ignored_headers)) }}</p>{% endif %}
{% if plan.errors %}
<p class="banner error" role="alert">{{ ui.icon("warning-diamond") }}{{ _("Correct these rows in the file and upload it again.") }}</p>
{% call ui.table(_("Errors"), [_("Row"), _("Column"), _("Value"), _("Problem")]) %}
  {% for error in plan.errors[:max_shown_rows] %}
  <tr>
    <td data-label="{{ _('Row') }}"><strong>{{ error.row_number|number }}</strong></td>
    <td data-label="{{ _('Column') }}">{{ error.column_title|translate if error.column_title }}</td>
    <td data-label="{{ _('Value') }}" class="details">{{ error.value|truncate(80)|text }}</td>
    <td>{{ error.message|translate }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% elif changed_rows %}
{% if plan.new_departments %}<p>{{ _("New departments: %(names)s", names=ui.names(plan.new_departments|map(attribute="name")|list)) }}</p>{% endif %}
{% call fields.form("staff/import/%s" % upload_id, "card row wrap", is_guarded=false) %}
  <div class="grow">{{ fields.checkbox("sends_invitations", _("Email an invitation to each new account"), true) }}</div>
  {{ fields.submit(_("Import")) }}
{% endcall %}
{% call ui.table(_("Staff"), [_("Row"), _("Person"), _("Sign-in names"), _("Department"), _("Language"), _("Result")]) %}
  {% for row in changed_rows[:max_shown_rows] %}
  <tr>
    <td data-label="{{ _('Row') }}">{{ row.row_number|number }}</td>
    <td><strong>{{ row.fields.display_name|text }}</strong><div class="secondary">{{ row.fields.title|text }}</div></td>
    <td>{{ row.fields.username|text }}<div class="secondary">{{ row.fields.email|text }}</div></td>
    <td data-label="{{ _('Department') }}">{{ row.fields.department|text }}</td>
    <td data-label="{{ _('Language') }}">{{ ("العربية" if row.fields.locale == "ar" else "English")|text }}</td>
    <td><span class="tag{{ ' inverted' if row.user }}">{{ _("Updated") if row.user else _("New") }}</span></td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty("check", _("Nothing to change"), _("Every account already matches this file.")) }}
{% endif %}
{% if (plan.errors or changed_rows)|length > max_shown_rows %}
<p class="secondary">{{ _("Only the first %(count)s rows are shown.", count=max_shown_rows|number) }}</p>
{% endif %}
{% endblock %}
