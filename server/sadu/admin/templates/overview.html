{% extends "page.html" %}
{% set section = "" %}
{% block title %}{{ _("Overview") }}{% endblock %}
{% block subtitle %}{{ context.organization.name|text }}{% endblock %}
{% block content %}
{% if counts.stalled_routes %}
<a class="banner error" href="/admin/routes">
  {{ ui.icon("warning-diamond") }}{{ _("Routes waiting for a disabled account: %(count)s. Reassign them.", count=counts.stalled_routes|number) }}
</a>
{% endif %}
<div class="figures">
  {% for path, label, count in [
    ("staff?status=active", _("Active staff"), counts.active_staff),
    ("staff?status=invited", _("No password yet"), counts.invited_staff),
    ("routes", _("Routes in progress"), counts.routes),
    ("projects", _("Projects"), counts.projects),
  ] %}
  <a class="card" href="/admin/{{ path }}"><span class="section-label">{{ label }}</span><span class="display">{{ count|number }}</span></a>
  {% endfor %}
</div>
<div class="columns">
  <section>
    <div class="row"><h2 class="grow">{{ _("Recent activity") }}</h2><a class="button quiet" href="/admin/audit">{{ _("Audit log") }}{{ ui.icon("chevron-right", is_directional=true) }}</a></div>
    <ul class="items">
      {% for entry, actor in entries %}
      <li>
        <span>
          <strong>{{ actor.display_name|text }}</strong><br>
          <span class="secondary">{{ entry.action|action_label|translate }}{% if entry.subject %}: {{ entry.subject|text }}{% endif %}</span>
        </span>
        <span class="secondary">{{ ui.time(entry.created_at) }}</span>
      </li>
      {% endfor %}
    </ul>
  </section>
  {% set tasks = [
    ("staff/import", "upload", _("Import staff"), _("From a CSV or Excel file"), counts.active_staff + counts.invited_staff > 1),
    ("announcements/new", "megaphone", _("New announcement"), _("Pinned in the app until it is read"), counts.announcements),
    ("folders", "folder", _("Organize the library"), _("Folders, access and approval routes"), counts.folders),
    ("projects/new", "briefcase", _("New project"), _("With its leads and members"), counts.projects),
  ] %}
  {% set is_set_up = not tasks|rejectattr(4)|list %}
  <section class="panel stack">
    <h2>{{ _("Shortcuts") if is_set_up else _("Set up your organization") }}</h2>
    <ul class="items">
      {% for path, icon_name, label, hint, is_done in tasks %}
      <li>{{ ui.item(icon_name, label, hint, path) }}{% if is_done and not is_set_up %}<span class="tag inverted">{{ _("Done") }}</span>{% endif %}</li>
      {% endfor %}
    </ul>
  </section>
</div>
{% endblock %}
