title: بازاليا يمنية
aliases: [بزاليا, عتر, بازلاء ناشفة, Yemeni Peas]
about: بازلاء بالكشنة تُغرف بالروتي، وهي ثالثة الفول والفاصوليا في فطور البوفيات.
course: breakfast
labels: [classic]
serves: 4
minutes: {prep: 8, cook: 20}
picture: beans green
steps:
- do: نشوّح البصل في الزيت 5 دقائق.
  add: [onion 1 (مفروم), vegetable-oil 3 tbsp]
  timer: 5
  skill: [saute]
  cue: يصفر.
- do: نضيف الطماطم ومعجونها والفلفل الحار والحوائج والملح ونقلب 4 دقائق.
  add: [tomato 1 (مفرومة), tomato-paste 1 tbsp, green-chili 1, hawaij 1 tsp, salt 0.75 tsp]
  timer: 4
  skill: [reduce]
  cue: تتسبك.
- do: نضيف البازلاء والماء ونطهو 11 دقيقة، ونهرس بعضها بالملعقة.
  add: [green-pea 500 g, water 0.75 cup]
  timer: 11
  skill: [simmer]
  cue: تلين ويجف معظم السائل.
