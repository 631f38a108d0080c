title: روبيان ماسالا
aliases: [جمبري ماسالا, ربيان مسالا, Kerala Prawn Roast]
about: روبيان كيرلا الجاف، تغلّفه صلصة بصل مركّزة بزيت جوز الهند.
course: main
serves: 4
minutes: {prep: 15, cook: 25, wait: 15}
picture: saute red
steps:
- do: نتبّل الروبيان بالبهارات وعصير الليمون والملح 15 دقيقة.
  add: [shrimp 600 g (مقشر ومنظف), kashmiri-chili 1 tbsp, turmeric 0.5 tsp, black-pepper 0.5 tsp, lemon-juice 1 tbsp, salt 0.75 tsp]
  wait: 15
  skill: [marinate]
- do: نقليه في زيت جوز الهند على نار عالية دقيقتين ونرفعه.
  add: [coconut-oil 4 tbsp]
  timer: 2
  skill: [pan-fry]
  cue: يتغير لونه.
- do: نشوّح البصل وورق الكاري ومعجون الزنجبيل والثوم في الزيت نفسه 10 دقائق.
  add: [onion 3 (شرائح رفيعة), curry-leaf 15, ginger-garlic-paste 1 tbsp]
  timer: 10
  skill: [saute]
  cue: يصير البصل بنيًا طريًا.
- do: نضيف الطماطم والغارام ماسالا والملح ونطبخ 7 دقائق.
  add: [tomato 2 (مفرومة), garam-masala 0.5 tsp, salt 0.5 tsp]
  timer: 7
  cue: يجف ماء الطماطم.
- do: نعيد الروبيان ونقلّب 3 دقائق.
  timer: 3
  cue: يصير معتمًا حتى قلبه.
