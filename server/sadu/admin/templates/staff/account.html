{% extends "page.html" %}
{% set section = "staff" %}
{% import "staff/macros.html" as staff with context %}
{% block breadcrumbs %}{{ ui.breadcrumbs([("staff", _("Staff"))]) }}{% endblock %}
{% set path = "staff/%s" % user.id %}
{% block title %}{{ user.display_name }}{% endblock %}
{% block heading %}<h1 class="name">{{ user.display_name|text }}</h1>{% endblock %}
{% block subtitle %}{{ staff.status(user) }}{% endblock %}
{% block actions %}{{ ui.link_button("audit?actor_id=%s" % user.id, "script-text", _("Audit log"), "quiet") }}{% endblock %}
{% block content %}
<div class="columns">
  {% call fields.form(path) %}
    {{ staff.account_fields(departments, user) }}
    {{ fields.submit(_("Save changes")) }}
  {% endcall %}
  <div class="stack">
    <section class="card stack">
      <h2>{{ _("Access") }}</h2>
      {% if user.is_disabled %}
      <p class="secondary">{{ _("This person can't sign in. Their messages, documents and hours are kept.") }}</p>
      {{ fields.action(path ~ "/enable", "check", _("Enable account"), "block primary") }}
      {% else %}
      {% if not user.password_hash %}{{ fields.action(path ~ "/invitation", "mail", _("Email an invitation"), "block") }}{% endif %}
      {% if user != context.administrator %}
      {{ fields.action(path ~ "/password", "key", _("Issue a temporary password"), "block", _("The current password stops working, and every device is signed out.")) }}
      {% endif %}
      {{ fields.action(path ~ "/sign-out", "smartphone", _("Sign out everywhere"), "block", _("Every device is signed out and erases its copy of the account's data.")) }}
      {{ fields.action(path ~ "/disable", "lock", _("Disable account"), "block danger", _("This person is signed out everywhere and can't sign in until you enable the account.")) }}
      {% endif %}
    </section>
    <section class="panel">
      <h2>{{ _("Signed-in devices") }}</h2>
      <ul class="items">
        {% for login in logins %}
        <li>{{ ui.item("smartphone", login.device_name|text if login.device_name else _("Unnamed device"), ui.time(login.refreshed_at)) }}</li>
        {% else %}
        <li class="secondary">{{ _("Not signed in anywhere.") }}</li>
        {% endfor %}
      </ul>
    </section>
  </div>
</div>
{% endblock %}
