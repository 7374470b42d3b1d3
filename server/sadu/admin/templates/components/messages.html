{% import "components/ui.html" as ui with context %}
{% if context.errors %}
<p class="banner error" role="alert">
  {{ ui.icon("warning-diamond") }}
  {{ context.errors[""]|translate if "" in context.errors else _("Nothing was saved. Correct the marked fields.") }}
</p>
{% elif context.notice %}
<p class="banner" role="status">{{ ui.icon("check") }}{{ context.notice }}</p>
{% endif %}
