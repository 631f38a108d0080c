title: قلا يمني
aliases: [قلّا, فول محمص يمني, Yemeni Roasted Fava Beans]
about: فول محمّص مملح يحمله الناس في جيوبهم، ويُقدَّم مع الزبيب في جعالة العيد.
course: side
serves: 6
minutes: {prep: 5, cook: 80, wait: 720}
equipment: [فرن]
picture: beans brown
steps:
- do: ننقع الفول 12 ساعة ونصفيه.
  add: [fava-bean 400 g (حب صغير)]
  wait: 720
  skill: [soak]
- do: نغليه في ماء وفير 50 دقيقة، ونزيد الماء كلما نقص، ثم نصفيه ونجففه.
  add: [water]
  timer: 50
  skill: [boil]
  cue: الفول ناضج من الداخل وحباته صحيحة.
- do: نقلبه بالزيت والملح والكمون، ونحمّصه في فرن مسخّن مسبقًا على 200 درجة 30 دقيقة مع التقليب.
  add: [vegetable-oil 1 tbsp, salt 1.25 tsp, cumin 1 tsp]
  timer: 30
  skill: [roast]
  cue: يجف وتتشقق قشرته.
