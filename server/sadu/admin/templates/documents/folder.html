{% extends "page.html" %}
{% set section = "folders" %}
{% import "documents/macros.html" as library with context %}
{% set path = "folders/%s" % folder.id %}
{% block title %}{{ folder.name }}{% endblock %}
{% block breadcrumbs %}{{ library.breadcrumbs(ancestors) }}{% endblock %}
{% block heading %}<h1 class="name">{{ folder.name|text }}</h1>{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack wide">
    <section class="stack">
      <h2>{{ _("Contents") }}</h2>
      {% if children or documents.rows %}
      <ul class="items">{{ library.folder_items(children) }}{{ library.document_items(documents) }}</ul>
      {{ ui.pager(documents) }}
      {% else %}
      <p class="secondary">{{ _("Empty. People with write access upload and scan documents in the app.") }}</p>
      {% endif %}
      {{ library.new_folder_form(path ~ "/folders") }}
    </section>
    {% call fields.form(path ~ "/route", "card stack") %}
      <h2>{{ _("Approval route") }}</h2>
      {% if inherited_approvers and not folder.approver_ids %}
      <p class="secondary">{{ _("Inherited from the folder above: %(names)s", names=ui.names(inherited_approvers|map(attribute="display_name")|list)) }}</p>
      {% endif %}
      {{ fields.people("approver_ids", _("Approvers, in order"), approvers, "ordered", _("Each new upload here or in a subfolder goes to them, one after another.")) }}
      {{ fields.submit(_("Save route")) }}
    {% endcall %}
    <section class="panel stack">
      <h2>{{ _("Name and location") }}</h2>
      {% call fields.form(path) %}
        <div class="field-grid">
          {{ fields.input("new_name", _("Name"), folder.name, required=true, maxlength=200) }}
          {{ fields.select("parent_id", _("Inside"), destinations, folder.parent_id, empty_label=_("Library")) }}
        </div>
        <div><button class="button">{{ _("Save changes") }}</button></div>
      {% endcall %}
      {% if not children and not documents.rows %}
      {{ fields.action(path ~ "/delete", "trash", _("Delete folder"), "danger", _("The folder is removed from everyone's library.")) }}
      {% endif %}
    </section>
  </div>
  <div class="stack wide">
    <section class="card stack">
      <h2>{{ _("Access") }}</h2>
      <ul class="items">
        {% for permission, source_folder, department_name, user in permissions %}
        {% set level = _("Read and write") if permission.can_write else _("Read only") %}
        {% set name = user.display_name if user else department_name or _("Everyone") %}
        <li>
          {{ ui.item("user" if user else "building" if department_name else "users", name|text, level) }}
          {% if source_folder == folder %}
          {% call fields.form("%s/permissions/%s/delete" % (path, permission.id), "") %}{{ ui.icon_button("close", _("Remove %(name)s", name=name)) }}{% endcall %}
          {% else %}
          <a class="secondary" href="/admin/folders/{{ source_folder.id }}">{{ _("From %(name)s", name=source_folder.name|text) }}</a>
          {% endif %}
        </li>
        {% else %}
        <li class="field-error">{{ _("Nobody has access") }}</li>
        {% endfor %}
      </ul>
      {% call fields.form(path ~ "/permissions") %}
        <div class="field-pair">
          {{ fields.select("grantee", _("Grant to"), [("everyone", _("Everyone")), ("department", _("A department")), ("person", _("One person"))], "department" if departments else "person") }}
          {{ fields.select("can_write", _("Level"), [("false", _("Read only")), ("true", _("Read and write"))]) }}
        </div>
        <div class="department-grantee">{{ fields.select("department_id", _("Department"), departments|options) }}</div>
        <div class="person-grantee">{{ fields.people("user_id", _("Person"), grantees, "single") }}</div>
        {{ fields.submit(_("Grant access")) }}
      {% endcall %}
    </section>
  </div>
</div>
{% endblock %}
