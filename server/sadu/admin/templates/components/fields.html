{# A field shows the submitted value after a refusal, the query's value in a filter, or else `value`. #}
{% import "components/ui.html" as ui with context %}
{% set submitted = context.form if context.request.method == "POST" else context.request.query_params %}

{% macro csrf_token() %}<input type="hidden" name="csrf_token" value="{{ context.csrf_token }}">{% endmacro %}

{% macro form(path, class_name="stack", confirmation=none, is_guarded=true) %}
<form class="{{ class_name }}" method="post" action="/admin/{{ path }}"{{ {"data-confirm": confirmation, "data-guarded": is_guarded or none}|xmlattr }}>
  {{ csrf_token() }}{{ caller() }}
</form>
{% endmacro %}

{% macro action(path, icon_name, label, style="", confirmation=none) %}
{% call form(path, "", confirmation) %}<button class="button {{ style }}">{{ ui.icon(icon_name) }}{{ label }}</button>{% endcall %}
{% endmacro %}

{% macro submit(label) %}<div><button class="button primary">{{ label }}</button></div>{% endmacro %}

{% macro control_attributes(name) -%}
id="{{ name }}" aria-describedby="{{ name }}-note" {% if name in context.errors %}aria-invalid="true"{% endif %}
{%- endmacro %}

{% macro field(name, label, hint) %}
<div class="field">
  <label class="section-label" for="{{ name }}">{{ label }}</label>
  {{ caller() }}
  {% if name in context.errors %}
  <p class="field-error" id="{{ name }}-note">{{ context.errors[name]|translate }}</p>
  {% else %}
  <p class="secondary" id="{{ name }}-note" {{ "hidden" if not hint }}>{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro input(name, label, value="", hint="", type="text") %}
{% set attributes = kwargs %}
{% call field(name, label, hint) %}
<input class="input" type="{{ type }}" name="{{ name }}" {{ control_attributes(name) }}{{ attributes|xmlattr }}
  {% if type != "password" %}value="{{ submitted.get(name, value) }}"{% endif %}>
{% endcall %}
{% endmacro %}

{# A browser labels its own file control in the browser's language, so this one covers it. #}
{% macro file(name, label, hint, accept) %}
{% call field(name, label, hint) %}
<div class="drop-zone">
  {{ ui.icon("upload") }}
  <output for="{{ name }}">{{ _("Choose a file, or drop it here") }}</output>
  <input type="file" name="{{ name }}" {{ control_attributes(name) }} accept="{{ accept }}" required>
</div>
{% endcall %}
{% endmacro %}

{% macro textarea(name, label, value="", hint="") %}
{% set attributes = kwargs %}
{% call field(name, label, hint) %}
<textarea class="input" name="{{ name }}" {{ control_attributes(name) }}{{ attributes|xmlattr }}>{{ submitted.get(name, value) }}</textarea>
{% endcall %}
{% endmacro %}

{% macro select(name, label, options, value="", hint="", empty_label=none) %}
{% set selected_value = submitted.get(name, value)|string %}
{% call field(name, label, hint) %}
<div class="select">
  <select class="input" name="{{ name }}" {{ control_attributes(name) }}>
    {% if empty_label %}<option value="">{{ empty_label }}</option>{% endif %}
    {% for option_value, option_label in options %}
    <option value="{{ option_value }}" {{ "selected" if option_value|string == selected_value }}>{{ option_label }}</option>
    {% endfor %}
  </select>
</div>
{% endcall %}
{% endmacro %}

{% macro choice(type, name, value, label, hint, is_checked) %}
<label class="choice">
  <input type="{{ type }}" name="{{ name }}" value="{{ value }}" {{ "checked" if is_checked }}>
  <span>{{ label }}{% if hint %}<span class="secondary">{{ hint }}</span>{% endif %}</span>
</label>
{% endmacro %}

{% macro checkbox(name, label, is_checked=false, hint="") %}
{# A browser omits an unchecked box. The hidden field tells that apart from the submission of another form. #}
<input type="hidden" name="{{ name }}" value="false">
{{ choice("checkbox", name, "true", label, hint, submitted.get(name, is_checked|lower) == "true") }}
{% endmacro %}

{% macro radio(name, value, label, hint="", is_default=false) %}
{{ choice("radio", name, value, label, hint, submitted[name] == value if name in submitted else is_default) }}
{% endmacro %}

{% macro chosen_person(name, user) %}
<li>
  <input type="hidden" name="{{ name }}" value="{{ user.id }}">
  {{ ui.person(user, is_linked=false) }}
  {% if user.is_disabled %}<span class="tag danger">{{ _("Disabled") }}</span>{% endif %}
  {{ ui.icon_button("chevron-up", _("Move %(name)s up", name=user.display_name), {"type": "button", "data-move": ""}) }}
  {{ ui.icon_button("close", _("Remove %(name)s", name=user.display_name), {"type": "button", "data-remove": ""}) }}
</li>
{% endmacro %}

{# `mode` is single, multiple or ordered. #}
{% macro people(name, label, users, mode, hint="") %}
{% call field(name, label, hint) %}
<div class="picker" data-name="{{ name }}" data-mode="{{ mode }}">
  <input type="hidden" name="{{ name }}" value="">
  <ol>{% for user in users %}{{ chosen_person(name, user) }}{% endfor %}</ol>
  <input class="input" role="combobox" {{ control_attributes(name) }} autocomplete="off" maxlength="200"
    placeholder="{{ _('Type a name') }}" aria-expanded="false" aria-autocomplete="list" aria-controls="{{ name }}-options">
  <div id="{{ name }}-options" role="listbox" aria-label="{{ label }}" tabindex="-1" hidden></div>
</div>
{% endcall %}
{% endmacro %}

{% macro filters(search_label) %}
<form class="filters" role="search">
  {% if search_label %}{{ input("query", search_label, type="search", maxlength=200) }}{% endif %}
  {{ caller() if caller is defined }}
  <button class="button">{{ ui.icon("search") }}{{ _("Show") }}</button>
</form>
{% endmacro %}
