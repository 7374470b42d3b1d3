{% extends "page.html" %}
{% set section = "routes" %}
{% import "documents/macros.html" as library with context %}
{% block title %}{{ _("Routes in progress") }}{% endblock %}
{% block subtitle %}{{ _("Documents that wait for a decision, oldest first.") }}{% endblock %}
{% block content %}
{{ fields.filters(_("Document or approver")) }}
{% if listing.rows %}
{% call ui.table(_("Routes in progress"), [_("Document"), _("Waiting for"), _("Status"), none]) %}
  {% for step, route, document, approver in listing.rows %}
  <tr>
    <td>{{ ui.item("file-text", document.name|text, ui.time(route.created_at), "documents/%s" % document.id) }}</td>
    <td data-label="{{ _('Waiting for') }}">{{ ui.person(approver) }}</td>
    <td>{{ library.route_state(route) }}{% if approver.is_disabled %}<span class="tag danger">{{ _("Disabled") }}</span>{% endif %}</td>
    <td class="end"><a class="button" href="/admin/documents/{{ document.id }}#step_id">{{ _("Reassign") }}</a></td>
  </tr>
  {% endfor %}
{% endcall %}
{{ ui.pager(listing) }}
{% elif context.request.query_params %}
{{ ui.no_matches() }}
{% else %}
{{ ui.empty("checklist", _("Nothing is waiting for approval"), _("Set a route on a folder or a document in the library.")) }}
{% endif %}
{% endblock %}
