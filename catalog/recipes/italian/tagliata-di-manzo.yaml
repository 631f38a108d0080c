title: تالياتا اللحم بالجرجير
aliases: [شرائح ستيك بالروكا والبارميزان, Tagliata di Manzo]
about: اسمها يعني المقطّعة، إذ تصل الشريحة إلى المائدة مقطعة فوق الجرجير.
course: main
serves: 4
minutes: {prep: 10, cook: 10, wait: 5}
picture: grill brown
steps:
- do: نجفف اللحم وندهنه بزيت الزيتون والملح، ونحمّره مع إكليل الجبل في مقلاة شديدة السخونة 4 دقائق لكل وجه.
  add: [beef-steak 700 g (سميكة), olive-oil 1 tbsp, salt 1 tsp, fresh-rosemary 2]
  timer: 4
  skill: [sear]
  cue: تتكون قشرة بنية، وللنضج الآمن يبلغ قلبه 63 درجة.
- do: نريحه 5 دقائق ثم نقطعه مائلًا عكس الألياف.
  wait: 5
- do: نتبل الجرجير والطماطم بزيت الزيتون وعصير الليمون، ونصفّ اللحم فوقهما مع رقائق البارميزان.
  add: [arugula 100 g, cherry-tomato 200 g, olive-oil 2 tbsp, lemon-juice 1 tbsp, parmesan 50 g optional]
  skill: [dress]
