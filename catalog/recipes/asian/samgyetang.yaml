title: سامغيتانغ
aliases: [شوربة الدجاج الكورية المحشوة, Samgyetang]
about: فرّوج محشو بالأرز الدبق يؤكل في أحر أيام الصيف، وهذه صيغته البيتية دون جنسنغ.
course: main
serves: 4
minutes: {prep: 25, cook: 70, wait: 60}
picture: soup white
steps:
- do: ننقع الأرز الدبق ساعة ونصفيه.
  add: [glutinous-rice 130 g]
  wait: 60
  skill: [soak]
- do: نحشو الدجاج بالأرز ونصف الثوم دون كبس، ونغلق الفتحة ونربط الساقين بخيط الطبخ.
  add: [chicken 1.4 kg (فرّوجان صغيران), garlic 12, twine]
  skill: [stuff-whole]
- do: نغليه في الماء مع باقي الثوم والزنجبيل والعنّاب ونزيل الرغوة، ثم نطهوه مغطى على نار هادئة 65 دقيقة.
  add: [water 2 l, ginger 15 g, jujube 6 (عنّاب مجفف)]
  timer: 65
  skill: [simmer, skim]
  cue: ينفصل عن العظم ويبلغ قلب الحشوة 74 درجة.
- do: نقدمه في مرقه مع البصل الأخضر والملح والفلفل الأسود.
  add: [green-onion 3, salt 2 tsp, black-pepper 0.5 tsp]
