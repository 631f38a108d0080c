title: سباغيتي بالجندوفلي
aliases: [سباغيتي فونغولي, مكرونة بالمحار, Spaghetti alle Vongole]
about: طبق ساحل نابولي، وصلصته هي الماء الذي يطلقه المحار حين ينفتح.
course: main
serves: 4
minutes: {prep: 15, cook: 20, wait: 60}
picture: long-pasta cream
steps:
- do: ننقع المحار في ماء بارد مملح ساعة ليلفظ رمله، ثم نغسله ونرمي المكسور وما لا ينغلق عند نقره.
  add: [clam 1 kg, water, salt]
  wait: 60
  skill: [soak, clean-seafood]
- do: نقلّب الثوم والفلفل المجروش في زيت الزيتون، ونضيف المحار ونغطيه على نار عالية 6 دقائق. نرفعه ونصفي ماءه ونعيد الماء إلى المقلاة.
  add: [garlic 3 (شرائح), chili-flakes 0.5 tsp, olive-oil 5 tbsp]
  timer: 6
  skill: [steam]
  cue: تنفتح الأصداف، ونرمي ما بقي مغلقًا.
- do: نسلق السباغيتي في ماء مغلي 7 دقائق.
  add: [spaghetti 400 g or gluten-free-pasta]
  timer: 7
  skill: [boil-pasta]
  cue: تنثني وفي قلبها قساوة.
- do: نكمل طهيها في ماء المحار 3 دقائق مع التقليب، ثم نعيد المحار ونضيف البقدونس وعصير الليمون.
  add: [parsley 3 tbsp (مفروم), lemon-juice 1 tbsp]
  timer: 3
  cue: يثخن السائل ويغلف الخيوط.
