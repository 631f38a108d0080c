title: باف باجي
aliases: [باو بهاجي, باو باجي, Pav Bhaji]
about: خضار مهروسة بالزبدة مع خبز محمّر، بدأت وجبة لعمال النسيج في مومباي.
course: main
serves: 4
minutes: {prep: 20, cook: 45}
picture: curry red
steps:
- do: نسلق البطاطس والقرنبيط والبازلاء في الماء مغطاة 18 دقيقة، ونهرسها بمائها.
  add: [potato 450 g (مكعبات), cauliflower 200 g, green-pea 120 g, water 2.5 cup]
  timer: 18
  skill: [boil, mash]
  cue: تتفتت البطاطس.
- do: نشوّح معظم البصل مع الفلفل الرومي ومعجون الزنجبيل والثوم في ثلثي الزبدة 7 دقائق.
  add: [onion 2 (مفروم), green-bell-pepper 1 (مفروم), ginger-garlic-paste 1 tbsp, butter 90 g or vegan-butter]
  timer: 7
  skill: [saute]
  cue: يلين الفلفل.
- do: نضيف الطماطم والبهارات والملح ثم الخضار، ونطهو 16 دقيقة ونحن نهرس.
  add: [tomato 4 (مفرومة), kashmiri-chili 1 tbsp, coriander 2 tsp, garam-masala 1.5 tsp, amchur 1 tsp, salt 1.75 tsp]
  timer: 16
  skill: [simmer]
  cue: يصير الخليط أحمر متجانسًا.
- do: نشق الخبز ونحمّره في باقي الزبدة دقيقتين، ونقدمه مع الباجي وباقي البصل والليمون.
  add: [bread-roll 6 or gluten-free-bread 8, lemon 1]
  timer: 2
  skill: [toast]
  cue: يصير وجهه ذهبيًا.
