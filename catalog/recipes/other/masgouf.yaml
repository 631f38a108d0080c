title: سمك مسكوف
aliases: [مسقوف, مسگوف عراقي, Masgouf]
about: شبوط يُشق من ظهره ويُنصب بجانب النار لا فوقها، واشتهر به شارع أبي نواس في بغداد.
course: main
labels: [guests]
serves: 4
minutes: {prep: 25, cook: 50, wait: 20}
equipment: [شواية, شبك للسمك]
picture: whole-fish golden
steps:
- do: نشق السمكة من ظهرها ونفتحها كالكتاب، وننزع الأحشاء والخياشيم ونغسلها ونجففها.
  add: [carp 2 kg]
  skill: [clean-seafood]
- do: نفرك لحمها بالملح وندهنه بالتمر الهندي والزيت، ونتركها 20 دقيقة.
  add: [salt 2.5 tsp, tamarind 30 g (منقوع ومصفى), olive-oil 2 tbsp]
  wait: 20
- do: نشعل الفحم في الهواء الطلق، وننصب السمكة في الشبك ولحمها يواجه النار على بعد شبر، ونشويها 40 دقيقة.
  add: [charcoal]
  timer: 40
  skill: [grill]
  cue: يصير الوجه ذهبيًا ويقطر دهنه.
- do: نضعها على جلدها فوق جمر هادئ 10 دقائق، وحولها البصل والطماطم.
  add: [onion 2 (أرباع), tomato 3 (أنصاف)]
  timer: 10
  cue: يتفتت أسمك جزء منها بالشوكة.
- do: نعصر عليها النارنج ونقدّمها، وننتبه لحسكها الرفيع.
  add: [bitter-orange 1 or lemon]
