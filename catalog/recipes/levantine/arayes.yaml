title: عرايس
aliases: [عرائس باللحمة, عرايس كفتة, Arayes]
about: خبز يُحشى بطبقة رقيقة من الكفتة النيئة ويُشوى حتى يتشرب عصارتها.
course: main
serves: 4
minutes: {prep: 15, cook: 16}
equipment: [فرن]
picture: sandwich golden triangle
steps:
- do: نخلط اللحم بالبصل والطماطم والبقدونس ودبس الرمان والبهارات والملح.
  add: [minced-lamb 500 g, onion 1 (مبشور ومعصور), tomato 1 (مفرومة), parsley 0.5 (مفروم), pomegranate-molasses 1 tbsp, seven-spice 1.5 tsp, salt 1 tsp]
  skill: [chop]
- do: نقطع الأرغفة أنصافًا ونمدّ داخلها طبقة رقيقة من اللحم، وندهنها بزيت الزيتون.
  add: [pita 4, olive-oil 3 tbsp]
- do: نخبزها على الشبك في فرن مسخَّن إلى 210 درجات 8 دقائق لكل وجه.
  timer: 8
  skill: [bake]
  cue: يتقرمش الخبز ولا أثر للون الوردي.
