title: توست الأفوكادو
aliases: [توست أفوكادو, أفوكادو توست, توست الأفوكادو بالبيض, ساندويتش أفوكادو, طوست لافوكا, Avocado Toast]
about: خبز محمّص عليه أفوكادو مهروس بالليمون، فطور في دقائق.
course: breakfast
serves: 2
minutes: {prep: 7, cook: 4}
picture: topped-bread green square
steps:
- do: ندهن التوست بزيت الزيتون، ونحمّصه في مقلاة على نار متوسطة دقيقتين لكل وجه.
  add: [toast 4 or gluten-free-bread, olive-oil 2 tsp]
  timer: 2
  skill: [toast]
  cue: يصير ذهبيًا يابس السطح فلا ينثني.
- do: نغرف لب الأفوكادو في صحن، ونهرسه بالشوكة هرسًا خشنًا مع عصير الليمون والملح والفلفل الأسود.
  add: [avocado 2 (صغير ناضج), lemon-juice 1 tbsp, salt 0.25 tsp, black-pepper pinch]
  skill: [mash]
- do: نفرده على الشرائح حتى حوافها، ونرتّب فوقه الطماطم والبيض المسلوق.
  add: [cherry-tomato 80 g (أنصاف), boiled-egg 2 optional (شرائح)]
- do: ننثر جبن الفيتا ورقائق الشطة، ونأكله قبل أن يلين الخبز.
  add: [feta 30 g optional, chili-flakes pinch optional]
