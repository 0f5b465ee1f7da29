error.blocked: The town hall has blocked your account from posting. Please contact the town hall if you have questions.
error.invalid_code: That code is not right. Please check it and try again.
error.code_expired: That code is no longer valid. Please ask for a new one.
error.mail_unavailable: We cannot send e-mails right now. Please try again in a few minutes.
error.blocked_rename: You cannot change your name while your account is blocked. Please contact the town hall if you have questions.
error.last_maintainer: This is the only maintainer. Please make someone else a maintainer first.
error.staff_not_blockable: Editors and maintainers cannot be blocked. A maintainer must remove the role first.
error.blocked_not_grantable: This person is blocked. Please unblock them before you give them a role.

field.invalid_code: That code is not right. Please check it and try again.
field.code_expired: That code is no longer valid. Please ask for a new one.

account.deleted: Deleted account

legal.rules: Board rules
legal.privacy: Privacy
legal.imprint: Imprint
legal.accessibility: Accessibility statement
legal.account-deletion: Deleting your account

mail.code.subject: '{{.Code}} is your Belfry sign-in code'
mail.code.body: |
  Hello,

  Enter this code in the Belfry app to sign in:

  {{.Code}}

  It is valid for {{.Minutes}} minutes. Never pass it on: nobody from the town hall will ask for it.

  If you did not ask for a code, you can ignore this e-mail.

  {{.Municipality}}
