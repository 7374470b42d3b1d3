{% import "components/ui.html" as ui with context %}
{% if visit.errors %}
<p class="banner error" role="alert">
  {{ ui.icon("warning-diamond") }}
  {{ visit.errors[""]|translate if "" in visit.errors else _("Nothing was saved. Correct the marked fields.") }}
</p>
{% elif visit.notice %}
<p class="banner" role="status">{{ ui.icon("check") }}{{ visit.notice }}</p>
{% endif %}
