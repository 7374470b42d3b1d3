{% extends "page.html" %}
{% set section = "folders" %}
{% import "documents/macros.html" as library with context %}
{% set path = "documents/%s" % document.id %}
{% block title %}{{ document.name }}{% endblock %}
{% block breadcrumbs %}{{ library.breadcrumbs(ancestors) }}{% endblock %}
{% block heading %}<h1 class="name">{{ document.name|text }}</h1>{% endblock %}
{% block subtitle %}{{ _("Version %(number)s, %(time)s", number=document.version_number|number, time=ui.time(document.updated_at)) }}{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack wide">
    {% if route %}
    <section class="stack">
      <div class="row"><h2>{{ _("Current route") }}</h2>{{ library.route_state(route) }}</div>
      <ol class="items">
        {% for step, approver in steps %}
        <li>
          <div class="row"><strong>{{ step.order|number }}</strong>{{ ui.person(approver, step.comment) }}</div>
          <div class="row wrap">
            {% if step.acted_at %}<span class="secondary">{{ ui.time(step.acted_at) }}</span>{% endif %}
            {% if approver.is_disabled %}<span class="tag danger">{{ _("Disabled") }}</span>{% endif %}
            {% if step.is_reassigned %}<span class="tag">{{ _("Reassigned") }}</span>{% else %}{{ library.state(step.state) }}{% endif %}
          </div>
        </li>
        {% endfor %}
      </ol>
    </section>
    {% else %}
    {{ ui.empty("checklist", _("This document has no route"), _("Choose approvers to send it for approval.")) }}
    {% endif %}
    {% if pending_steps %}
    {% call fields.form(path ~ "/reassignment", "panel stack") %}
      <h2>{{ _("Reassign a step") }}</h2>
      <div class="field-grid">
        {{ fields.select("step_id", _("Current approver"), pending_steps) }}
        {{ fields.people("approver_id", _("New approver"), [], "single") }}
      </div>
      {{ fields.submit(_("Reassign")) }}
    {% endcall %}
    {% endif %}
  </div>
  {% call fields.form(path ~ "/route", "card stack", _("This replaces the current route, and approval starts again from the first step.") if route else none) %}
    <h2>{{ _("Approval route") }}</h2>
    {{ fields.people("approver_ids", _("Approvers, in order"), approvers, "ordered", _("Saving starts the route now. With no approvers, it cancels the route.")) }}
    {{ fields.submit(_("Save route")) }}
  {% endcall %}
</div>
{% endblock %}
