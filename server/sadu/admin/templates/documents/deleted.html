{% extends "page.html" %}
{% set section = "documents/deleted" %}
{% block title %}{{ _("Deleted documents") }}{% endblock %}
{% block subtitle %}{{ _("A restored document returns to its folder with its versions and approvals.") }}{% endblock %}
{% block content %}
{{ fields.filters(_("Document name")) }}
{% if listing.rows %}
{% call ui.table(_("Deleted documents"), [_("Document"), _("Deleted by"), _("Time"), none]) %}
  {% for document, folder_name, user in listing.rows %}
  <tr>
    <td>{{ ui.item("file-text", document.name|text, folder_name|text) }}</td>
    <td data-label="{{ _('Deleted by') }}">{{ ui.person(user) }}</td>
    <td class="secondary">{{ ui.time(document.deleted_at) }}</td>
    <td class="end">{{ fields.action("documents/%s/restore" % document.id, "undo", _("Restore")) }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{{ ui.pager(listing) }}
{% elif context.request.query_params %}
{{ ui.no_matches() }}
{% else %}
{{ ui.empty("trash", _("No deleted documents"), _("Documents that staff delete in the app can be restored here.")) }}
{% endif %}
{% endblock %}
