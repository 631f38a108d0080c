title: الدشيشة الحمراء المغربية
aliases: [تشيشة بمطيشة, Moroccan Tomato Dchicha]
about: حساء شعير بالطماطم والكزبرة، يثخن من حبّه وحده دون دقيق.
course: soup
serves: 5
minutes: {prep: 10, cook: 48}
picture: soup red
steps:
- do: نشوّح البصل والطماطم في زيت الزيتون مع البهارات والملح 8 دقائق.
  add: [onion 1 (مبشور), tomato 3 (مبشورة), olive-oil 3 tbsp, paprika 1 tsp, turmeric 0.5 tsp, cumin 1 tsp, salt 1.5 tsp]
  timer: 8
  skill: [saute]
  cue: يقل ماء الطماطم.
- do: نضيف الماء والشعير المجروش، ونطهو على نار هادئة 35 دقيقة مع التحريك أحيانًا.
  add: [water 1.6 l, barley-grit 150 g (مغسول)]
  timer: 35
  skill: [simmer]
  cue: يطرى الشعير.
- do: نضيف الكزبرة الخضراء والزعتر البري ونكمل 5 دقائق.
  add: [cilantro 0.5 (مفرومة), dried-thyme 0.5 tsp]
  timer: 5
  cue: يثخن الحساء.
