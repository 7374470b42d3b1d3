{% import "components/ui.html" as ui with context %}
{% import "components/fields.html" as fields with context %}

{% macro breadcrumbs(folders) %}
{% set links = [("folders", _("Library"))] %}
{% for folder in folders %}{{ links.append(("folders/%s" % folder.id, folder.name|text)) or "" }}{% endfor %}
{{ ui.breadcrumbs(links) }}
{% endmacro %}

{% macro state(value) %}
{% if value == "approved" %}<span class="tag inverted">{{ _("Approved") }}</span>
{% elif value == "rejected" %}<span class="tag danger">{{ _("Rejected") }}</span>
{% elif value == "pending" %}<span class="tag">{{ _("Pending") }}</span>
{% else %}<span class="tag">{{ _("Skipped") }}</span>
{% endif %}
{% endmacro %}

{% macro route_state(route) %}
{% if route.state == "pending" %}
<span class="tag">{{ _("Step %(order)s of %(total)s", order=route.active_order|number, total=route.step_count|number) }}</span>
{% else %}
{{ state(route.state) }}
{% endif %}
{% endmacro %}

{% macro folder_items(children) %}
{% for folder, document_count, permission_count in children %}
<li>
  {{ ui.item("folder", folder.name|text, ngettext("%(count)s document", "%(count)s documents", document_count, count=document_count|number), "folders/%s" % folder.id) }}
  {% if folder.approver_ids %}<span class="tag">{{ _("Has a route") }}</span>{% endif %}
  {% if not folder.parent_id and not permission_count %}<span class="tag danger">{{ _("Nobody has access") }}</span>{% endif %}
</li>
{% endfor %}
{% endmacro %}

{% macro document_items(listing) %}
{% for document, route in listing.rows %}
<li>
  {{ ui.item("file-text", document.name|text, ui.time(document.updated_at), "documents/%s" % document.id) }}
  {{ route_state(route) if route }}
</li>
{% endfor %}
{% endmacro %}

{% macro new_folder_form(path) %}
{% call fields.form(path, "row bottom") %}
  <div class="grow">{{ fields.input("name", _("New folder"), required=true, maxlength=200) }}</div>
  <button class="button">{{ ui.icon("plus") }}{{ _("Create") }}</button>
{% endcall %}
{% endmacro %}
