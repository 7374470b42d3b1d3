{% extends "page.html" %}
{% set section = "staff" %}
{% block breadcrumbs %}{{ ui.breadcrumbs([("staff", _("Staff"))]) }}{% endblock %}
{% block title %}{{ _("Temporary password") }}{% endblock %}
{% block content %}
<section class="card stack narrow">
  {{ ui.person(user, user.username) }}
  <p class="secret" dir="ltr">{{ password }}</p>
  <p>{{ _("It is shown only once. Hand it over privately; the app asks for a new password at the first sign-in.") }}</p>
  <div class="row wrap">
    {{ ui.link_button("staff/%s" % user.id, "check", _("Done"), "primary") }}
    {{ ui.link_button("staff/new", "plus", _("New account")) }}
  </div>
</section>
{% endblock %}
