title: سلطان إبراهيم على طريقة ليفورنو
aliases: [سمك بربوني بالطماطم, Triglie alla Livornese]
about: سمك رقيق يُطهى في الصلصة دون قلب كي لا يتفتت.
course: main
serves: 4
minutes: {prep: 10, cook: 25}
picture: whole-fish red
steps:
- do: نقلّب الثوم والبقدونس في زيت الزيتون في مقلاة واسعة دقيقة.
  add: [garlic 3 (مفروم), parsley 4 tbsp (مفروم), olive-oil 4 tbsp]
  timer: 1
  skill: [saute]
  cue: تفوح رائحة الثوم.
- do: نضيف الطماطم المصفاة والملح والفلفل، ونطهو على نار متوسطة 10 دقائق.
  add: [passata 450 g, salt 1 tsp, black-pepper 0.25 tsp]
  timer: 10
  skill: [reduce]
  cue: تثخن قليلًا.
- do: نصفّ السمك ونسقيه بالصلصة، ونغطي على نار هادئة 12 دقيقة.
  add: [red-mullet 900 g (منظف)]
  timer: 12
  skill: [simmer]
  cue: ينفصل اللحم عن الشوك.
