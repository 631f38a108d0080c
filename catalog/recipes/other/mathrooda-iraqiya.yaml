title: مثرودة عراقية
aliases: [مثرودة, مثرودة طماطة, Iraqi Mathrooda]
about: أكلة بيتية عراقية لما بقي من خبز الأمس، يُثرد في مرق الطماطم والبصل حتى يتشربه.
course: main
serves: 4
minutes: {prep: 10, cook: 32}
picture: fatteh red
steps:
- do: نقلّب البصل في الزيت في قدر واسعة على نار متوسطة 8 دقائق.
  add: [onion 2 (شرائح رفيعة), vegetable-oil 4 tbsp or ghee]
  timer: 8
  skill: [saute]
  cue: يلين ويصير ذهبيًا.
- do: نضيف الثوم والطماطم ومعجون الطماطم والكركم والفلفل الأسود، ونطبخها 7 دقائق.
  add: [garlic 3 (مهروس), tomato 4 (مفرومة), tomato-paste 1 tbsp, turmeric 0.5 tsp, black-pepper 0.5 tsp]
  timer: 7
  skill: [reduce]
  cue: تتفكك الطماطم ويظهر الزيت عند الأطراف.
- do: نضيف الماء واللومي والملح، ونتركه يغلي غليًا هادئًا 12 دقيقة، ثم نُخرج اللومي.
  add: [water 3 cup or chicken-stock or meat-stock, dried-lime 1 (مثقوب), salt 1 tsp]
  timer: 12
  skill: [simmer]
  cue: يصير مرقًا أحمر خفيف الحموضة.
- do: نقطّع الخبز لقمًا ونقلّبه في المرق برفق على نار هادئة دقيقتين، ونقدّمه فورًا.
  add: [tannour-bread 3 or pita 360 g (بائت)]
  timer: 2
  cue: يتشرب معظم المرق ويلين دون أن يتعجن.
