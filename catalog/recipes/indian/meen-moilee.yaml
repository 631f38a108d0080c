title: سمك مولي
aliases: [مين مولي, سمك بحليب جوز الهند الهندي, Meen Moilee]
about: سمك في حليب جوز هند أصفر خفيف الحرارة، من مطبخ مسيحيي كيرلا.
course: main
serves: 4
minutes: {prep: 15, cook: 20, wait: 15}
picture: curry yellow
steps:
- do: نتبّل السمك بعصير الليمون والفلفل الأسود ونصف الملح 15 دقيقة.
  add: [white-fish-fillet 600 g (قطع كبيرة), lemon-juice 1 tbsp, black-pepper 0.5 tsp, salt 1.5 tsp]
  wait: 15
  skill: [marinate]
- do: نشوّح البصل والزنجبيل والثوم والفلفل الأخضر وورق الكاري في زيت جوز الهند 6 دقائق.
  add: [onion 1 (شرائح), ginger 20 g (أعواد), garlic 4, green-chili 3, curry-leaf 12, coconut-oil 2 tbsp]
  timer: 6
  skill: [saute]
  cue: يلين البصل دون تحمير.
- do: نضيف الكركم والماء ونصف حليب جوز الهند وباقي الملح، ثم السمك، ونطهو على نار هادئة 8 دقائق.
  add: [turmeric 0.75 tsp, water 0.5 cup, coconut-milk 400 ml]
  timer: 8
  skill: [simmer]
  cue: يبيضّ السمك حتى قلبه.
- do: نضيف الطماطم وباقي حليب جوز الهند ونسخّن 3 دقائق.
  add: [tomato 1 (حلقات)]
  timer: 3
  cue: تظهر فقاعات صغيرة عند الحواف.
