{% extends "page.html" %}
{% set section = "audit" %}
{% block title %}{{ _("Audit log") }}{% endblock %}
{% block subtitle %}{{ _("Sign-ins, access changes, approvals and administrator actions. Entries can't be edited or deleted.") }}{% endblock %}
{% block actions %}{{ ui.link_button("audit/export?" ~ context.request.url.query, "download", _("Export to Excel")) }}{% endblock %}
{% block content %}
{% call fields.filters(_("Subject")) %}
  {{ fields.people("actor_id", _("Person"), actors, "single") }}
  {{ fields.select("action", _("Action"), actions, empty_label=_("All")) }}
  {{ fields.input("first_day", _("From"), type="date", min="2000-01-01", max="2100-01-01") }}
  {{ fields.input("last_day", _("To"), type="date", min="2000-01-01", max="2100-01-01") }}
{% endcall %}
{% if listing.rows %}
{% call ui.table(_("Audit log"), [_("Time"), _("Person"), _("Action"), _("Subject")]) %}
  {% for entry, actor in listing.rows %}
  <tr>
    <td class="secondary">{{ ui.time(entry.created_at) }}</td>
    <td><strong>{{ actor.display_name|text }}</strong></td>
    <td>{{ entry.action|action_label|translate }}</td>
    <td class="details">
      {{ entry.subject|text }}
      <div class="secondary">{% for label, value in entry.details|details %}<span title="{{ value }}">{{ label }}: {{ value|truncate(32, true)|text }}</span> {% endfor %}</div>
    </td>
  </tr>
  {% endfor %}
{% endcall %}
{{ ui.pager(listing) }}
{% else %}
{{ ui.no_matches() }}
{% endif %}
{% endblock %}
