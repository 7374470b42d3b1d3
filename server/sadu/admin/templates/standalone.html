{% extends "base.html" %}
{% block body %}
<div class="standalone">
  <div class="weave"></div>
  <main>
    <div class="logo"></div>
    <div>
      <h1>{{ self.title() }}</h1>
      <p class="secondary">{% block subtitle %}{% endblock %}</p>
    </div>
    {% include "components/messages.html" %}
    {% block content required %}{% endblock %}
  </main>
  <footer>{% include "components/preferences.html" %}</footer>
</div>
{% endblock %}
