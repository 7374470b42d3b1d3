{% extends "page.html" %}
{% set section = "announcements" %}
{% block breadcrumbs %}{{ ui.breadcrumbs([("announcements", _("Announcements"))]) }}{% endblock %}
{% block title %}{{ _("New announcement") }}{% endblock %}
{% block subtitle %}{{ _("Write one language or both. Each person sees their own language if you wrote it.") }}{% endblock %}
{% block content %}
{% call fields.form("announcements/new", "stack wide", _("The announcement reaches its audience at once and can't be edited.")) %}
  <div class="field-grid">
    <div class="panel stack">
      {{ fields.input("title_ar", _("Arabic title"), maxlength=200, lang="ar", dir="rtl") }}
      {{ fields.textarea("body_ar", _("Arabic text"), maxlength=10000, lang="ar", dir="rtl") }}
    </div>
    <div class="panel stack">
      {{ fields.input("title_en", _("English title"), maxlength=200, lang="en", dir="ltr") }}
      {{ fields.textarea("body_en", _("English text"), maxlength=10000, lang="en", dir="ltr") }}
    </div>
  </div>
  <div class="row bottom narrow">
    <div class="grow">{{ fields.select("department_id", _("Audience"), departments|options, empty_label=_("Everyone")) }}</div>
    {{ fields.submit(_("Publish")) }}
  </div>
{% endcall %}
{% endblock %}
