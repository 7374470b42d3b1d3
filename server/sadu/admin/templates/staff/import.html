{% extends "page.html" %}
{% set section = "staff" %}
{% block breadcrumbs %}{{ ui.breadcrumbs([("staff", _("Staff"))]) }}{% endblock %}
{% block title %}{{ _("Import staff") }}{% endblock %}
{% block subtitle %}{{ _("You see a preview first. Either every row is imported or none is.") }}{% endblock %}
{% block actions %}{{ ui.link_button("staff/import/template", "download", _("Download the template")) }}{% endblock %}
{% block content %}
<form class="card stack narrow" method="post" action="/admin/staff/import" enctype="multipart/form-data">
  {{ fields.csrf_token() }}
  {{ fields.file("file", _("Staff file"), _("XLSX or UTF-8 CSV, up to %(size)s MB and %(count)s people.", size=max_mebibytes|number, count=max_record_count|number), ".xlsx,.csv,.tsv,.txt") }}
  {{ fields.submit(_("Preview")) }}
</form>
<section class="stack narrow">
  <h2>{{ _("Columns") }}</h2>
  {% call ui.table(_("Columns"), [_("Header"), _("Content")]) %}
    {% for header, content in [
      (_("Full name"), _("Required.")),
      (_("Email"), _("Required.")),
      (_("Username"), _("If empty, the part of the email before the @.")),
      (_("Job title"), _("Optional.")),
      (_("Department"), _("Created if it doesn't exist.")),
      (_("Language"), _("Arabic or English. Arabic if empty.")),
    ] %}
    <tr><td><strong>{{ header }}</strong></td><td>{{ content }}</td></tr>
    {% endfor %}
  {% endcall %}
  <p class="secondary">{{ _("Headers can be Arabic or English, in any order. A row updates the account with its username or, if it has none, its email. An empty cell keeps the current value.") }}</p>
</section>
{% endblock %}
