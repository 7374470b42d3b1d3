{% extends "page.html" %}
{% set section = "staff" %}
{% import "staff/macros.html" as staff with context %}
{% block title %}{{ _("Staff") }}{% endblock %}
{% block subtitle %}{{ ngettext("%(count)s account", "%(count)s accounts", staff_count, count=staff_count|number) }}{% endblock %}
{% block actions %}
{{ ui.link_button("staff/departments", "building", _("Departments"), "quiet") }}
{{ ui.link_button("staff/import", "upload", _("Import staff")) }}
{{ ui.link_button("staff/new", "plus", _("New account"), "primary") }}
{% endblock %}
{% block content %}
{% call fields.filters(_("Name, title or email")) %}
  {{ fields.select("department_id", _("Department"), departments|options, empty_label=_("All")) }}
  {{ fields.select("status", _("Status"), [("active", _("Active")), ("invited", _("No password yet")), ("disabled", _("Disabled")), ("administrator", _("Administrator"))], empty_label=_("All")) }}
{% endcall %}
{% if listing.rows %}
{% call ui.table(_("Staff"), [_("Person"), _("Email"), _("Department"), _("Status")]) %}
  {% for user, department_name in listing.rows %}
  <tr>
    <td>{{ ui.person(user) }}</td>
    <td>{{ user.email|text }}</td>
    <td>{{ (department_name or "")|text }}</td>
    <td>{{ staff.status(user) }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{{ ui.pager(listing) }}
{% else %}
{{ ui.no_matches() }}
{% endif %}
{% endblock %}
