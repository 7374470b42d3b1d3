{% extends "standalone.html" %}
{% import "components/ui.html" as ui with context %}
{% import "components/fields.html" as fields with context %}
{% block title %}{{ _("Not found") if status_code == 404 else _("That didn't work") }}{% endblock %}
{% block content %}
<p role="alert">{{ message|translate }}</p>
{{ ui.link_button("", "home", _("Back to the overview"), "primary") }}
{% endblock %}
