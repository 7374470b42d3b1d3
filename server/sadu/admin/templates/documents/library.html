{% extends "page.html" %}
{% set section = "folders" %}
{% import "documents/macros.html" as library with context %}
{% block title %}{{ _("Library") }}{% endblock %}
{% block subtitle %}{{ _("Set who can open each folder, and who approves what is uploaded to it.") }}{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    {{ fields.filters(_("Document name")) }}
    {% if documents and documents.rows %}
    <ul class="items">{{ library.document_items(documents) }}</ul>
    {{ ui.pager(documents) }}
    {% elif documents %}
    {{ ui.no_matches() }}
    {% elif children %}
    <ul class="items">{{ library.folder_items(children) }}</ul>
    {% else %}
    {{ ui.empty("folder", _("No folders yet"), _("Create one, then choose who can open it.")) }}
    {% endif %}
  </div>
  <section class="card stack">
    {{ library.new_folder_form("folders") }}
    <p class="secondary">{{ _("Nobody sees a new folder until you grant access to it.") }}</p>
  </section>
</div>
{% endblock %}
