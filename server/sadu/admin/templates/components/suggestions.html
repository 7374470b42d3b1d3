{% import "components/ui.html" as ui with context %}
{% import "components/fields.html" as fields with context %}
{% for user in users %}
<div role="option" data-user-id="{{ user.id }}">
  {{ ui.person(user, user.email, is_linked=false) }}
  <template>{{ fields.chosen_person("", user) }}</template>
</div>
{% else %}
<div role="option" aria-disabled="true" class="secondary">{{ _("Nothing matches") }}</div>
{% endfor %}
