{% extends "page.html" %}
{% set section = "projects" %}
{% block title %}{{ _("Projects") }}{% endblock %}
{% block actions %}{{ ui.link_button("projects/new", "plus", _("New project"), "primary") }}{% endblock %}
{% block content %}
{% call fields.filters(_("Project name")) %}
  {{ fields.select("is_archived", _("Status"), [("false", _("Active")), ("true", _("Archived"))]) }}
{% endcall %}
{% if listing.rows %}
{% call ui.table(_("Projects"), [_("Project"), _("Leads"), _("Members"), _("Tasks done")]) %}
  {% for project, lead_names, member_count, done_count, task_count in listing.rows %}
  <tr>
    <td>{{ ui.item("briefcase", project.name|text, project.description|truncate(50)|text, "projects/%s" % project.id) }}</td>
    <td data-label="{{ _('Leads') }}">{{ ui.names((lead_names or [])|sort) }}</td>
    <td data-label="{{ _('Members') }}">{{ member_count|number }}</td>
    <td data-label="{{ _('Tasks done') }}">
      <progress value="{{ done_count }}" max="{{ task_count or 1 }}" aria-hidden="true"></progress>
      <div class="secondary">{{ _("%(count)s of %(total)s", count=done_count|number, total=task_count|number) }}</div>
    </td>
  </tr>
  {% endfor %}
{% endcall %}
{{ ui.pager(listing) }}
{% elif context.request.query_params %}
{{ ui.no_matches() }}
{% else %}
{{ ui.empty("briefcase", _("No projects yet"), _("Create one so that its members can track tasks and log time.")) }}
{% endif %}
{% endblock %}
