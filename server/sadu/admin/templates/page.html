{% extends "base.html" %}
{% import "components/ui.html" as ui with context %}
{% import "components/fields.html" as fields with context %}

{% macro link(path, icon_name, label) %}
<a href="/admin/{{ path }}" {% if path == section %}aria-current="page"{% endif %}>{{ ui.icon(icon_name) }}{{ label }}</a>
{% endmacro %}

{% block body %}
<a class="skip-link" href="#content">{{ _("Skip to content") }}</a>
<div class="shell">
  <header class="sidebar">
    <a class="brand" href="/admin/">
      <span class="logo"></span>
      <span>
        <span class="display">{{ _("Sadu") }}</span>
        <span class="secondary">{{ context.organization.name|text }}</span>
      </span>
    </a>
    {{ ui.icon_button("menu", _("Menu"), {"popovertarget": "menu"}) }}
    <div id="menu" popover>
      <nav aria-label="{{ _('Sections') }}">
        {{ link("", "home", _("Overview")) }}
        {{ link("staff", "users", _("Staff")) }}
        {{ link("announcements", "megaphone", _("Announcements")) }}
        <span class="section-label">{{ _("Documents") }}</span>
        {{ link("folders", "folder", _("Library")) }}
        {{ link("routes", "checklist", _("Routes in progress")) }}
        {{ link("documents/deleted", "trash", _("Deleted documents")) }}
        <span class="section-label">{{ _("Work") }}</span>
        {{ link("projects", "briefcase", _("Projects")) }}
        {{ link("hours", "clock", _("Approved hours")) }}
        <span class="section-label">{{ _("Organization") }}</span>
        {{ link("audit", "script-text", _("Audit log")) }}
        {{ link("settings", "settings-cog", _("Settings")) }}
      </nav>
      <div>
        {% include "components/preferences.html" %}
        <form class="row" method="post" action="/admin/sign-out">
          {{ fields.csrf_token() }}
          <div class="grow">{{ ui.person(context.administrator, context.administrator.username) }}</div>
          {{ ui.icon_button("logout", _("Sign out"), is_directional=true) }}
        </form>
      </div>
    </div>
  </header>
  <main id="content">
    <div class="page-header">
      <div>
        {% block breadcrumbs %}{% endblock %}
        {% block heading %}<h1>{{ self.title() }}</h1>{% endblock %}
        <p class="secondary">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="row wrap">{% block actions %}{% endblock %}</div>
    </div>
    {% include "components/messages.html" %}
    {% block content required %}{% endblock %}
  </main>
</div>
<dialog id="confirmation" aria-labelledby="confirmation-question">
  <form class="stack" method="dialog">
    <p id="confirmation-question"></p>
    <div class="row">
      <button class="button" value="cancel">{{ _("Cancel") }}</button>
      <button class="button primary" value="confirm"></button>
    </div>
  </form>
</dialog>
{% endblock %}
