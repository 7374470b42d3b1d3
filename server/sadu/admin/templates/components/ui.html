{% macro icon(name, is_directional=false) -%}
<svg class="icon{{ ' directional' if is_directional }}" aria-hidden="true"><use href="/admin/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro icon_button(icon_name, label, attributes={}, is_directional=false) -%}
<button class="button quiet" aria-label="{{ label }}" title="{{ label }}"{{ attributes|xmlattr }}>{{ icon(icon_name, is_directional) }}</button>
{%- endmacro %}

{% macro link_button(path, icon_name, label, style="") %}
<a class="button {{ style }}" href="/admin/{{ path }}">{{ icon(icon_name) }}{{ label }}</a>
{% endmacro %}

{% macro entity(avatar, name, detail, path) %}
{% set tag = "a" if path else "span" %}
<{{ tag }} class="person" {% if path %}href="/admin/{{ path }}"{% endif %}>
  {{ avatar }}
  <span><strong>{{ name }}</strong>{% if detail %}<span class="secondary">{{ detail }}</span>{% endif %}</span>
</{{ tag }}>
{% endmacro %}

{% macro person(user, detail=none, is_linked=true) %}
{% set avatar %}<span class="avatar" aria-hidden="true">{{ user.display_name|initials|text }}</span>{% endset %}
{{ entity(avatar, user.display_name|text, (detail or user.title or user.username)|text, is_linked and "staff/%s" % user.id) }}
{% endmacro %}

{% macro item(icon_name, name, detail="", path=none) %}
{% set avatar %}<span class="avatar square">{{ icon(icon_name) }}</span>{% endset %}
{{ entity(avatar, name, detail, path) }}
{% endmacro %}

{% macro names(values) -%}
{% for value in values %}{{ value|text }}{{ ("، " if language == "ar" else ", ") if not loop.last }}{% endfor %}
{%- endmacro %}

{% macro time(value) -%}
<time class="nowrap" datetime="{{ value.isoformat() }}">{{ value|time(context.organization.zone_info) }}</time>
{%- endmacro %}

{% macro breadcrumbs(links) %}
<nav class="breadcrumbs secondary" aria-label="{{ _('Location') }}">
  {% for path, label in links %}<a href="/admin/{{ path }}">{{ label }}</a><span aria-hidden="true">/</span>{% endfor %}
</nav>
{% endmacro %}

{% macro empty(icon_name, title, hint) %}
<div class="empty">{{ icon(icon_name) }}<h2>{{ title }}</h2><p class="secondary">{{ hint }}</p>{{ caller() if caller is defined }}</div>
{% endmacro %}

{% macro no_matches() %}
{{ empty("search", _("Nothing matches"), _("Check the spelling, or remove a filter.")) }}
{% endmacro %}

{# A narrow window stacks the cells of a row and hides the headers. A cell that needs its header has `data-label`. #}
{% macro table(label, headers) %}
<div class="table" role="region" aria-label="{{ label }}" tabindex="0">
  <table>
    <thead>
      <tr>{% for header in headers %}{% if header %}<th scope="col">{{ header }}</th>{% else %}<td></td>{% endif %}{% endfor %}</tr>
    </thead>
    <tbody>{{ caller() }}</tbody>
  </table>
</div>
{% endmacro %}

{% macro pager(listing) %}
{% set url = context.request.url %}
{% if listing.next_cursor or "cursor" in context.request.query_params %}
<nav class="pager" aria-label="{{ _('Pages') }}">
  {% if "cursor" in context.request.query_params %}
  <a class="button quiet" href="?{{ url.remove_query_params('cursor').query }}">{{ _("First page") }}</a>
  {% endif %}
  {% if listing.next_cursor %}
  <a class="button" rel="next" href="?{{ url.include_query_params(cursor=listing.next_cursor).query }}">
    {{ _("Next page") }}{{ icon("chevron-right", is_directional=true) }}
  </a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}
