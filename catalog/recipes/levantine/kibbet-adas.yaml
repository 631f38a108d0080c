title: كبة العدس
aliases: [كفتة عدس, فوسبوف كفتة, Vospov Kofte]
about: أصابع عدس وبرغل من مطبخ أرمن الشام، لا تُقلى ولا تُخبز.
course: side
serves: 6
minutes: {prep: 25, cook: 32, wait: 30}
picture: fritters orange finger
steps:
- do: نطهو العدس في الماء على نار هادئة 20 دقيقة.
  add: [red-lentil 200 g, water 3 cup]
  timer: 20
  skill: [simmer]
  cue: يتهرّى ويبقى رخوًا.
- do: نطفئ النار ونخلطه بالبرغل والملح، ونغطيه 30 دقيقة.
  add: [fine-bulgur 130 g, salt 1.25 tsp]
  wait: 30
- do: نقلّب البصل في زيت الزيتون 10 دقائق، ثم نضيف معجون الفلفل والكمون.
  add: [onion 2 (مفروم), olive-oil 6 tbsp, pepper-paste 1.5 tbsp, cumin 1.5 tsp]
  timer: 10
  skill: [saute]
  cue: يصير البصل ذهبيًا.
- do: نخلط الجميع بالبقدونس والبصل الأخضر، ونشكّله أصابع بقبضة اليد.
  add: [parsley 0.5 (مفروم), green-onion 3 (مفروم)]
  skill: [shape-balls]
