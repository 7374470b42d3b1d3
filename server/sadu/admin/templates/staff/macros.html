{% import "components/fields.html" as fields with context %}

{% macro status(user) %}
{% if user.is_disabled %}<span class="tag danger">{{ _("Disabled") }}</span>
{% elif not user.password_hash %}<span class="tag">{{ _("No password yet") }}</span>
{% elif user.must_change_password %}<span class="tag">{{ _("Temporary password") }}</span>
{% else %}<span class="tag">{{ _("Active") }}</span>
{% endif %}
{% if user.is_administrator %}<span class="tag inverted">{{ _("Administrator") }}</span>{% endif %}
{% endmacro %}

{% macro account_fields(departments, user=none) %}
<div class="field-grid">
  {{ fields.input("display_name", _("Full name"), user.display_name if user else "", required=true, maxlength=200) }}
  {{ fields.input("title", _("Job title"), user.title if user else "", maxlength=200) }}
  {{ fields.input("email", _("Email"), user.email if user else "", _("Invitations and one-time codes go here."), "email", required=true, dir="ltr") }}
  {{ fields.input("username", _("Username"), user.username if user else "", _("Latin letters and digits, such as noura.q"), required=true, maxlength=64, autocomplete="off", autocapitalize="none", dir="ltr") }}
  {{ fields.select("department_id", _("Department"), departments|options, user.department_id if user else "", empty_label=_("No department")) }}
  {{ fields.select("locale", _("Language"), [("ar", "العربية"), ("en", "English")], user.locale if user else language) }}
</div>
<div>
  {{ fields.checkbox("is_administrator", _("Administrator"), user and user.is_administrator, _("Can use this console. Administrators can't read chats.")) }}
  {{ fields.checkbox("requires_one_time_code", _("Require a one-time code"), user and user.requires_one_time_code, _("Each sign-in to the app also needs an emailed code.")) }}
</div>
{% endmacro %}
