{% import "components/ui.html" as ui with context %}
{% import "components/fields.html" as fields with context %}
{% set url = context.request.url %}
<form class="preferences" method="post" action="/admin/preferences">
  {{ fields.csrf_token() }}
  {# The address of a submitted form may have no page of its own. #}
  <input type="hidden" name="return_path" value="{{ url.path ~ '?' ~ url.query if context.request.method == 'GET' else '/' }}">
  <button class="button quiet" name="language" value="{{ 'en' if language == 'ar' else 'ar' }}">
    {{ ("English" if language == "ar" else "العربية")|text }}
  </button>
  <div>
    {% for theme, icon_name, label in [("system", "monitor", _("System theme")), ("light", "sun", _("Light theme")), ("dark", "moon", _("Dark theme"))] -%}
    {{ ui.icon_button(icon_name, label, {"name": "theme", "value": theme, "aria-pressed": (context.theme == theme)|lower}) }}
    {%- endfor %}
  </div>
</form>
