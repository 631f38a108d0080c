title: سمن بلدي يمني
aliases: [سمن مكبي, سمن بالحلبة, Yemeni Smoked Ghee]
about: سمن يُطيَّب بالحلبة المحمصة ويُحفظ في وعاء مبخَّر بالدخان.
course: sauce
serves: 24
minutes: {prep: 10, cook: 35}
equipment: [برطمان زجاجي مقاوم للحرارة]
picture: sauce golden
steps:
- do: نذيب الزبدة مع الحلبة والملح على نار هادئة، ونتركها 30 دقيقة ونرفع رغوتها.
  add: [butter 500 g, fenugreek-seed 2 tsp, salt 0.25 tsp]
  timer: 30
  skill: [melt, skim]
  cue: تصفو ويصير راسبها ذهبيًا.
- do: نضع جمرة فحم في صحن معدني قرب نافذة مفتوحة، ونقطر عليها من الزبدة المذابة ونقلب البرطمان فوقها 5 دقائق.
  add: [charcoal 1]
  timer: 5
  skill: [smoke]
  cue: يمتلئ بالدخان.
- do: نصفيها بالشاش في البرطمان ونغلقه.
  add: [cheesecloth 1]
  skill: [drain]
