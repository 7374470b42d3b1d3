{% extends "page.html" %}
{% set section = "announcements" %}
{% block title %}{{ _("Announcements") }}{% endblock %}
{% block actions %}{{ ui.link_button("announcements/new", "plus", _("New announcement"), "primary") }}{% endblock %}
{% block content %}
{% for announcement, author, department_name in listing.rows %}
{% set read_count, recipient_count = read_counts[announcement.id] %}
<article class="card announcement">
  <div class="row wrap">
    {{ ui.icon("megaphone") }}
    <span class="tag">{{ department_name|text if department_name else _("Everyone") }}</span>
    <span class="secondary grow">{{ author.display_name|text }}</span>
    <span class="secondary">{{ ui.time(announcement.published_at) }}</span>
  </div>
  <div class="field-grid">
    {% for text_language in [language, "en" if language == "ar" else "ar"] if announcement["title_" ~ text_language] %}
    <div dir="{{ 'rtl' if text_language == 'ar' else 'ltr' }}">
      <h2 lang="{{ text_language }}">{{ announcement["title_" ~ text_language] }}</h2>
      <p lang="{{ text_language }}" tabindex="0">{{ announcement["body_" ~ text_language] }}</p>
    </div>
    {% endfor %}
  </div>
  <div class="row wrap">
    <progress value="{{ read_count }}" max="{{ recipient_count or 1 }}" aria-hidden="true"></progress>
    <strong class="grow nowrap">{{ _("Read by %(count)s of %(total)s", count=read_count|number, total=recipient_count|number) }}</strong>
    {{ fields.action("announcements/%s/withdraw" % announcement.id, "trash", _("Withdraw"), "quiet danger", _("The announcement disappears from everyone's app. This can't be undone.")) }}
  </div>
</article>
{% else %}
{{ ui.empty("megaphone", _("No announcements yet"), _("An announcement stays pinned in the app until each person has read it.")) }}
{% endfor %}
{{ ui.pager(listing) }}
{% endblock %}
