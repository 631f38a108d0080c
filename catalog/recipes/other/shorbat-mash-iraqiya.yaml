title: شوربة ماش عراقية
aliases: [شوربة الماش, شوربة ماش وتمن, Iraqi Mung Bean Soup]
about: حساء شتوي ثقيل من الماش والتمن، يُختم بالبصل المحمّر.
course: soup
serves: 5
minutes: {prep: 10, cook: 70}
picture: soup green
steps:
- do: نغسل الماش ونغليه في الماء، ثم نغطيه على نار هادئة 35 دقيقة.
  add: [mung-bean 1.5 cup, water 2.25 l]
  timer: 35
  cue: تبدأ قشوره تتفتح.
- do: نضيف الأرز والكركم والكمون والملح، ونطبخه نصف مغطى على نار هادئة 25 دقيقة ونحرّك القاع.
  add: [short-grain-rice 0.5 cup, turmeric 0.5 tsp, cumin 1 tsp, salt 2 tsp]
  timer: 25
  skill: [simmer]
  cue: تُهرس الحبة بسهولة ويثخن الحساء.
- do: نحمّر البصل في الزيت 10 دقائق، ونصبه على الحساء مع الشبت.
  add: [onion 2 (شرائح), vegetable-oil 4 tbsp, dill 0.5]
  timer: 10
  skill: [tasha]
  cue: يصير البصل بنيًا.
