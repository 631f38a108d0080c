title: شوربة الفو الفيتنامية
aliases: [فو باللحم, فو بو, Pho Bo]
about: فطور هانوي، مرق عظام صاف يعطره بصل وزنجبيل ملفوحان بالنار.
course: main
serves: 6
minutes: {prep: 35, cook: 265}
picture: noodle-soup golden
steps:
- do: نغلي العظام وصدر البقر 8 دقائق، ثم نغسلهما ونغسل القدر.
  add: [bones 1.5 kg, beef-brisket 700 g]
  timer: 8
  skill: [blanch]
  cue: تخرج الرغوة الداكنة.
- do: نشوي البصل والزنجبيل على اللهب 8 دقائق ونكشط السواد.
  add: [onion 2, ginger 70 g]
  timer: 8
  skill: [char]
  cue: يفوحان ويلينان قليلًا.
- do: نطهو الكل في الماء مع البهارات والملح والسكر مكشوفًا بأهدأ نار 4 ساعات، ونزيل الرغوة ونرفع اللحم حين يطرى، ونزيد ماء ساخنًا إن انكشفت العظام.
  add: [water 4 l, star-anise 5, cinnamon-stick 1, clove 4, black-cardamom 1, salt 2 tsp, sugar 1 tbsp]
  timer: 240
  skill: [clear-stock]
  cue: المرق كهرماني صاف.
- do: نصفي المرق ونتبله بصلصة السمك، ونسلق نودلز الأرز وحدها 5 دقائق.
  add: [fish-sauce 4 tbsp or salt 2 tsp, rice-noodle 450 g]
  timer: 5
  cue: تلين النودلز.
- do: نضع عليها شرائح اللحم والبصل الأخضر ونغمرها بالمرق المغلي، ونقدمها بالريحان التايلندي والليمون الأخضر.
  add: [green-onion 4, thai-basil 0.5, lime 2]
