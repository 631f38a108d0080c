title: الخودنجال المراكشي
aliases: [خدنجال, شاي الخولنجان, Khoudenjal]
about: مغلي توابل لاذع يُباع من قدور نحاسية في ليالي جامع الفنا.
course: drink
serves: 4
minutes: {prep: 5, cook: 20}
picture: hot-drink brown
steps:
- do: نغلي الماء مع الخولنجان والزنجبيل والقرفة والقرنفل والهيل واليانسون النجمي على نار هادئة 20 دقيقة.
  add: [water 900 ml, ground-galangal 1.5 tsp, ground-ginger 0.5 tsp, cinnamon-stick 2, clove 4, cardamom 3, star-anise 1]
  timer: 20
  skill: [simmer]
  cue: يصير بنيًا محمرًا.
- do: نصفيه ونحلّيه بالعسل، ونقدمه في كؤوس صغيرة.
  add: [honey 3 tbsp]
