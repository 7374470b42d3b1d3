{% extends "page.html" %}
{% set section = "staff" %}
{% block breadcrumbs %}{{ ui.breadcrumbs([("staff", _("Staff"))]) }}{% endblock %}
{% block title %}{{ _("Departments") }}{% endblock %}
{% block subtitle %}{{ _("A department can be given folder access, or be the audience of an announcement.") }}{% endblock %}
{% block content %}
<div class="columns">
  {% if rows %}
  <ul class="items departments">
    {% for department, user_count in rows %}
    <li>
      {% call fields.form("staff/departments/%s" % department.id, "row") %}
        <input class="input" name="new_name" value="{{ department.name }}" aria-label="{{ _('Name of %(name)s', name=department.name) }}" required pattern=".*\S.*" maxlength="200">
        <button class="button quiet">{{ _("Rename") }}</button>
      {% endcall %}
      {% if user_count %}
      <a class="account-count" href="/admin/staff?department_id={{ department.id }}">{{ ngettext("%(count)s account", "%(count)s accounts", user_count, count=user_count|number) }}</a>
      {% else %}
      <div class="account-count">
        {{ fields.action("staff/departments/%s/delete" % department.id, "trash", _("Delete"), "quiet danger", _("This department has no accounts. Its folder access is deleted with it.")) }}
      </div>
      {% endif %}
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty("building", _("No departments yet"), _("Add one here, or import staff with a department column.")) }}
  {% endif %}
  {% call fields.form("staff/departments", "card stack") %}
    <h2>{{ _("New department") }}</h2>
    {{ fields.input("name", _("Name"), required=true, maxlength=200) }}
    {{ fields.submit(_("Add department")) }}
  {% endcall %}
</div>
{% endblock %}
