{% extends "page.html" %}
{% set section = "projects" %}
{% block title %}{{ project.name if project else _("New project") }}{% endblock %}
{% block breadcrumbs %}{{ ui.breadcrumbs([("projects", _("Projects"))]) }}{% endblock %}
{% block heading %}{% if project %}<h1 class="name">{{ project.name|text }}</h1>{% else %}{{ super() }}{% endif %}{% endblock %}
{% block actions %}{{ ui.link_button("hours?project_id=%s" % project.id, "clock", _("Approved hours"), "quiet") if project }}{% endblock %}
{% block content %}
{% call fields.form("projects/%s" % (project.id if project else "new")) %}
  <div class="columns">
    <div class="stack">
      {{ fields.input("name", _("Project name"), project.name if project else "", required=true, maxlength=200) }}
      {{ fields.textarea("description", _("Description"), project.description if project else "", rows=4, maxlength=2000) }}
      {{ fields.people("lead_ids", _("Leads"), leads, "multiple", _("They assign tasks and approve timesheets.")) }}
      {% if project %}
      {{ fields.checkbox("is_archived", _("Archived"), project.is_archived, _("Hides the project and its tasks in the app. Logged hours are kept.")) }}
      {% endif %}
    </div>
    <div class="card stack">
      {{ fields.people("member_ids", _("Members"), members, "multiple", _("They add tasks and log time.")) }}
    </div>
  </div>
  {{ fields.submit(_("Save changes") if project else _("Create project")) }}
{% endcall %}
{% endblock %}
